package ticket_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
	"bohni/server/internal/ticket"
)

func attachImage(user *testutil.User) uuid.UUID {
	id := user.UploadImage()
	postMessage(user, user.CreateTicket().ID, object{"body": "", "attachmentId": id}).RequireStatus(http.StatusCreated)
	return id
}

func getAttachment(user *testutil.User, id uuid.UUID) *testutil.Response {
	return user.Get("/attachments/" + id.String())
}

func listStoredFiles(t *testing.T, env *testutil.Env) []string {
	t.Helper()
	entries, err := os.ReadDir(env.Variables["UPLOAD_DIRECTORY"])
	require.NoError(t, err)
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func padPNG(t *testing.T, size int) []byte {
	padded := make([]byte, size)
	copy(padded, testutil.EncodePNG(t))
	return padded
}

func TestImageIsServedWithTheTypeOfItsContent(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	for expectedType, content := range map[string][]byte{
		"image/png":  testutil.EncodePNG(t),
		"image/jpeg": []byte("\xff\xd8\xff\xe0\x00\x10JFIF\x00"),
		"image/webp": []byte("RIFF\x1a\x00\x00\x00WEBPVP8L"),
	} {
		id := testutil.Decode[api.Attachment](owner.Upload(content), http.StatusCreated).ID

		actual := getAttachment(owner, id)

		assert.Equal(t, expectedType, actual.Header.Get("Content-Type"))
		assert.Equal(t, content, actual.Body)
	}
}

func TestOtherContentIsRefusedWhateverItsFileName(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	for _, content := range []string{"", "<svg></svg>", "GIF89a", "%PDF-1.7"} {
		owner.Upload([]byte(content)).RequireFieldError("file", api.FieldErrorCodeFileTypeUnsupported)
	}
}

func TestFileIsStoredUnderItsID(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	id := owner.UploadImage()

	assert.Equal(t, []string{id.String()}, listStoredFiles(t, env))
}

func TestFileAtTheSizeLimitIsAccepted(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	owner.Upload(padPNG(t, ticket.MaxAttachmentBytes)).RequireStatus(http.StatusCreated)
}

func TestFileAboveTheSizeLimitLeavesNothingBehind(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	owner.Upload(padPNG(t, ticket.MaxAttachmentBytes+1)).RequireFieldError("file", api.FieldErrorCodeFileTooLarge)

	assert.Empty(t, listStoredFiles(t, env))
	assert.Zero(t, env.CountRows("attachments", "true"))
}

func TestFormWithoutTheFileFieldIsRefused(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	owner.Do(owner.NewUploadRequest("photo", testutil.EncodePNG(t))).RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestAttachmentIsReadableByTheReadersOfItsTicket(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	id := attachImage(env.InviteCashier(owner))

	getAttachment(owner, id).RequireStatus(http.StatusOK)
	getAttachment(env.InviteCashier(owner), id).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMessageTakesOnlyTheSendersUnusedUpload(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	ticketID := owner.CreateTicket().ID

	for _, id := range []uuid.UUID{env.InviteCashier(owner).UploadImage(), attachImage(owner), uuid.New()} {
		postMessage(owner, ticketID, object{"body": "See this", "attachmentId": id}).RequireFieldError("attachmentId", api.FieldErrorCodeNotFound)
	}
}

func TestEmptyMessageNeedsAnAttachment(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	postMessage(owner, owner.CreateTicket().ID, object{"body": " "}).RequireFieldError("body", api.FieldErrorCodeRequired)
}

func TestUnusedUploadsAreLimited(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	for range ticket.MaxUnusedAttachmentsPerUser {
		owner.UploadImage()
	}

	owner.Upload(testutil.EncodePNG(t)).RequireError(http.StatusConflict, api.ErrorCodeLimitReached)
}

func TestCleanupDeletesOnlyOldUnusedUploads(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.UploadImage()
	usedID := attachImage(owner)
	env.Clock.Advance(ticket.UnusedAttachmentLifetime)
	recentID := owner.UploadImage()

	env.RunJob(ticket.CleanupJobName)

	assert.ElementsMatch(t, []string{usedID.String(), recentID.String()}, listStoredFiles(t, env))
}

func TestCleanupDeletesTheFilesOfAPurgedTicket(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	attachImage(owner)
	env.Clock.Advance(ticket.UnusedAttachmentLifetime)
	env.ExecuteSQL("DELETE FROM support_tickets")

	env.RunJob(ticket.CleanupJobName)

	assert.Empty(t, listStoredFiles(t, env))
}
